/** In the web build, importing an asset gives its address. */
declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
