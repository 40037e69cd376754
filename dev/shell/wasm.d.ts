declare module '*.wasm' {
  const assetModule: string;
  export default assetModule;
}
