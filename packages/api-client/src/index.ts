export { ApiError, NetworkError } from './errors';
export * from './generated';
export { configureTransport, type Reachability, type RequestOptions } from './transport';
