// Metro resolves an imported asset to an identifier that expo-asset and image components accept.
declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}
declare module '*.png' {
  export { default } from '*.jpg';
}
declare module '*.ttf' {
  export { default } from '*.jpg';
}
declare module '*.wasm' {
  export { default } from '*.jpg';
}
