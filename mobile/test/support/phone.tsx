import { createHash, randomUUID } from 'node:crypto';
import { submitPaymentPage } from '@yedina/dev/scenarios/orders';
import { onePixelPng } from '@yedina/dev/scenarios/shops';
import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import supertest from 'supertest';

const photoUri = `data:image/png;base64,${onePixelPng.toString('base64')}`;

/** A phone's hardware and system, stood in for. What it stores outlives the app. */
export function createPhone() {
  const phone = {
    /** What the user will choose on the provider's page. */
    login: { login: 'new', name: 'Amira Test' },
    isConnected: true,
    events: {
      network: createEvent(),
      link: createEvent(),
      alertTap: createEvent(),
      scan: createEvent(),
    },
    storage: createStorage(),
    secrets: createStorage(),
    files: createFiles(),
    crypto: {
      randomId: randomUUID,
      sha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    copyText: jest.fn(async () => true),
    haptics: { tap: jest.fn(), success: jest.fn(), failure: jest.fn() },
    locator: { locate: jest.fn(async () => ({ lat: 36.8065, lng: 10.1815 })) },
    screenReader: { isOn: jest.fn(async () => false), announce: jest.fn(), focus: jest.fn() },
    speech: {
      languages: jest.fn(async () => ['fr-FR', 'ar-SA', 'en-GB']),
      speak: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    dictation: { listen: jest.fn(async () => null), stop: jest.fn() },
    display: {
      languages: ['en'],
      isRightToLeft: false,
      setRightToLeft: jest.fn(),
      restart: jest.fn(async () => {}),
      hideSplash: jest.fn(),
      keepAwake: jest.fn(() => () => {}),
    },
    photos: {
      pickFromLibrary: jest.fn(async () => photoUri),
      turn: jest.fn(async (uri) => ({ uri, width: 3024, height: 4032, bytes: 3_000_000 })),
      crop: jest.fn(async (uri, _area, { width }) => ({
        uri,
        width,
        height: width / 0.75,
        bytes: 200_000,
      })),
      forgetDownloaded: jest.fn(async () => {}),
    },
    documents: {
      readFont: async () => 'Zm9udA==',
      printToPdf: jest.fn(async (html) => html),
      share: jest.fn(async () => {}),
      download: jest.fn(async () => true),
    },
    push: null,
    DatePicker: ({ onChoose, earliestDay }) => (
      <View aria-label="Calendar" earliestDay={earliestDay} onValueChange={onChoose} />
    ),
    PinMap: ({ pins }) => <View testID="map" pins={pins} />,
    WebPage: PaymentPage,
  };
  return Object.assign(phone, listeningParts(phone), { camera: createCamera(phone.events.scan) });
}

function listeningParts(phone) {
  const { network, link, alertTap } = phone.events;
  return {
    network: {
      onChange(listener) {
        listener(phone.isConnected);
        return network.listen(listener);
      },
    },
    alerts: {
      requestPermission: jest.fn(async () => true),
      show: jest.fn(async () => {}),
      onTap: alertTap.listen,
    },
    links: {
      openSignIn: jest.fn((url) => answerLoginPage(url, phone.login)),
      launchLink: jest.fn(async () => null),
      onLink: link.listen,
      openOutside: jest.fn(async () => {}),
      openPhoneSettings: jest.fn(async () => {}),
    },
  };
}

export function createEvent() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

function createStorage() {
  const values = new Map();
  return {
    values,
    async getItem(key) {
      if (Buffer.byteLength(values.get(key) ?? '') > 2_000_000)
        throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFiles() {
  const kept = new Map();
  return {
    kept,
    keep: async (uri, name) => void kept.set(name, uri),
    uriOf: (name) => `file:///kept/${name}`,
    exists: (name) => kept.has(name),
    asFormPart: async (name) => ({ uri: kept.get(name), name, type: 'image/jpeg' }),
    remove: (name) => kept.delete(name),
    removeAll: () => kept.clear(),
  };
}

function createCamera(scan) {
  return {
    hasPermission: jest.fn(async () => true),
    requestPermission: jest.fn(async () => true),
    Viewfinder({ ref, onReady }) {
      useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
      useEffect(() => onReady(), [onReady]);
      return null;
    },
    Scanner({ onScan }) {
      useEffect(() => scan.listen(onScan), [onScan]);
      return <View testID="scanner" />;
    },
  };
}

export async function answerLoginPage(url, { browserLanguage = 'en', ...login }) {
  const { headers } = await supertest(url)
    .post('')
    .set('Accept-Language', browserLanguage)
    .type('form')
    .send(login);
  return appLinkAt(headers.location);
}

async function appLinkAt(url) {
  const { text } = await supertest(url).get('');
  return /href="(yedina:[^"]+)"/.exec(text)[1];
}

/** The web view, with a button for each thing that a payer can do on the fake gateway's page. */
function PaymentPage({ url, returnLink, onReturn }) {
  async function submit(outcome) {
    const link = await appLinkAt(await submitPaymentPage(url, { outcome }));
    if (link === returnLink) onReturn();
  }
  const acts = {
    'Gateway: confirm': () => submit('confirm'),
    'Gateway: decline': () => submit('decline'),
    'Gateway: confirm and never return': () => submitPaymentPage(url),
    'Gateway: return without paying': onReturn,
  };
  return Object.entries(acts).map(([name, act]) => (
    <Pressable
      key={name}
      role="button"
      aria-label={name}
      onPress={() => void act()}
      style={{ minWidth: 56, minHeight: 56 }}
    />
  ));
}
