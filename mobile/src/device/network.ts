import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Network {
  /** Also called once at the start, with the present state. */
  onChange(listener: (isConnected: boolean) => void): () => void;
}

// Left on, it would ping Google at the user's expense. What matters is whether our server answers.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  onChange: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
