// Metro resolves an imported asset to an identifier that expo-asset and image components accept.
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
