// Metro resolves an asset to its numeric module id.
declare module '*.pmtiles' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.pbf' {
  const moduleId: number;
  export default moduleId;
}
