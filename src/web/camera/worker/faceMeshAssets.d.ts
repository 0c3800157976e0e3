// In a browser bundle, Metro resolves each extension of `assetExts` to the URL of the file.
declare module '*.binarypb' {
  const url: string;
  export default url;
}
declare module '*.data' {
  const url: string;
  export default url;
}
declare module '*.wasm' {
  const url: string;
  export default url;
}
