import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { FormDataOnNode, XMLHttpRequestOnNode } from './network';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The preset's modal never says that it has appeared.
Modal.prototype.componentDidMount = function () {
  this.props.onShow?.();
};

// Hermes has no plural rules, so no test may lean on Node's.
delete Intl.PluralRules;
Object.assign(globalThis, { XMLHttpRequest: XMLHttpRequestOnNode, FormData: FormDataOnNode });
configure({ asyncUtilTimeout: 20_000 });
