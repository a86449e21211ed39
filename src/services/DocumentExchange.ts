export type DocumentExchange = object;
