import { Image } from 'react-native';

const LOGO_SOURCE = require('../../assets/logo.png');

/** The Gatepost mark, `size` dp square. Decorative. */
export function Logo({ size = 38 }) {
  return <Image aria-hidden source={LOGO_SOURCE} style={{ width: size, height: size }} />;
}
