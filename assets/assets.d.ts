/** The bundler turns an imported picture into a source that expo-image accepts. */
declare module '*.svg' {
  const source: number;
  export default source;
}
