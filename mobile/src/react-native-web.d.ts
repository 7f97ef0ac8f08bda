import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Tells a browser's screen reader which voice to use. Phones ignore it. */
    lang?: string;
  }
}
