import type { ExpoConfig } from 'expo/config';

const ivory = '#FAF7F2';
const bronze = '#7A5531';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

/** What the phone itself shows: the app's name, and why each permission is asked for. */
const nativeTexts = {
  fr: {
    name: 'Yedina',
    camera: 'Pour photographier vos produits et lire les codes QR de paiement.',
    photos: 'Pour choisir les photos de vos produits.',
    location: 'Pour trouver les ateliers proches de vous, ou situer votre boutique.',
    microphone: 'Pour dicter un texte au lieu de l’écrire.',
    speech: 'Pour transformer votre dictée en texte.',
  },
  ar: {
    name: 'يدينا',
    camera: 'لتصوير منتجاتك وقراءة رموز الدفع.',
    photos: 'لاختيار صور منتجاتك.',
    location: 'للعثور على الورشات القريبة منك، أو لتحديد مكان متجرك.',
    microphone: 'لإملاء النص بدل كتابته.',
    speech: 'لتحويل ما تمليه إلى نص.',
  },
  en: {
    name: 'Yedina',
    camera: 'To photograph your products and read payment QR codes.',
    photos: 'To choose photos of your products.',
    location: 'To find workshops near you, or to place your shop.',
    microphone: 'To dictate a text instead of typing it.',
    speech: 'To turn what you dictate into text.',
  },
};
const { fr } = nativeTexts;

function nativeLocale(texts: typeof fr): Record<'ios' | 'android', Record<string, string>> {
  return {
    android: { app_name: texts.name },
    ios: {
      CFBundleDisplayName: texts.name,
      NSCameraUsageDescription: texts.camera,
      NSPhotoLibraryUsageDescription: texts.photos,
      NSLocationWhenInUseUsageDescription: texts.location,
      NSMicrophoneUsageDescription: texts.microphone,
      NSSpeechRecognitionUsageDescription: texts.speech,
    },
  };
}

const config: ExpoConfig = {
  name: 'Yedina',
  slug: 'yedina',
  scheme: 'yedina',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: {
    fr: nativeLocale(fr),
    ar: nativeLocale(nativeTexts.ar),
    en: nativeLocale(nativeTexts.en),
  },
  extra: {
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000',
    hasAndroidMapKey: Boolean(androidGoogleMapsApiKey),
  },
  ios: { bundleIdentifier: 'tn.yedina.app', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'tn.yedina.app',
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: bronze,
    },
    // A backup would carry a user's orders and address off the phone, and past a deletion.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: ivory },
    ],
    ['expo-localization', { supportedLocales: Object.keys(nativeTexts) }],
    ['expo-camera', { cameraPermission: fr.camera, microphonePermission: fr.microphone }],
    [
      'expo-image-picker',
      {
        photosPermission: fr.photos,
        cameraPermission: fr.camera,
        microphonePermission: fr.microphone,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: fr.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-speech-recognition',
      { microphonePermission: fr.microphone, speechRecognitionPermission: fr.speech },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification.png', color: bronze, enableRemoteNotifications: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
