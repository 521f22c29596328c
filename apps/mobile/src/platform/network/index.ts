export { airplane, online, setAirplane } from './connectivity';
export { watchNetwork } from './network-hints';
export { connect, publicServer, type Server } from './server';
export { serverOrigin } from './server-address';
