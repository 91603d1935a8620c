const styles = `
  body { max-width: 26rem; margin: 0 auto; padding: 24px 16px; background: #F3F5F8; color: #1B2430;
    font: 16px/1.5 system-ui, sans-serif; }
  h1 { font-size: 1.4rem; margin: 0; }
  label { display: block; margin-top: 16px; }
  button, input, select { display: block; box-sizing: border-box; width: 100%; min-height: 48px;
    margin-top: 8px; padding: 10px 14px; border: 1px solid #66758A; border-radius: 8px;
    background: white; color: inherit; font: inherit; text-align: start; }
  button { cursor: pointer; }
  button.main { background: #1F4FA3; color: white; text-align: center; }
  summary { padding: 12px 0; }
`;

/** Plain on purpose, so that nobody takes a fake's page for one of Yedina's. */
export function fakePage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><style>${styles}</style></head>
<body><main><h1>${title}</h1>${body}</main></body>
</html>`;
}
