import { standardColours } from '../theme/colours';

const { ink, soft, bronze, gold, card, inset, cardBorder, error } = standardColours;

/** In shares of the page's width, since iOS and Android lay a PDF out at different resolutions. */
export const certificateStyles = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; }
  body { padding: 4vw; color: ${ink}; font: 1.8vw/1.5 latin-regular, arabic-regular; text-align: center; overflow-wrap: anywhere; }
  main { height: 132vw; padding: 5vw 7vw 4vw; display: flex; flex-direction: column; justify-content: space-between;
    border: 0.7vw double ${gold}; background: ${card}; }
  header svg { width: 7.5vw; height: 9vw; }
  h1, .name, .brand { font-family: latin-serif, arabic-serif; font-weight: normal; }
  h1 { font-size: 6vw; line-height: 1.4; }
  .brand { color: ${bronze}; font-size: 2.8vw; }
  .name { font-size: 4.2vw; line-height: 1.4; }
  .name.long { font-size: 2.3vw; }
  .soft { color: ${soft}; }
  .void { padding: 0.5vw; border: 0.3vw solid ${error}; color: ${error}; font-size: 2.2vw; }
  .figures { display: flex; padding: 2vw 0; border-radius: 1.5vw; background: ${inset}; }
  .figures div { flex: auto; }
  .figures b { display: block; color: ${bronze}; font-size: 2.8vw; font-weight: normal; }
  table { width: 100%; border-collapse: collapse; font-size: 1.6vw; text-align: start; }
  td { padding: 0.6vw 0; border-bottom: 0.1vw solid ${cardBorder}; }
  td + td { text-align: end; white-space: nowrap; }
  footer { display: flex; align-items: center; color: ${soft}; font-size: 1.5vw; text-align: start; }
  footer svg { flex: none; width: 15vw; height: 15vw; margin-inline-end: 2vw; }
`;
