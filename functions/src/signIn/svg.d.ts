/** The build loads an SVG file as base64. */
declare module '*/emblem.svg' {
  const base64: string;
  export default base64;
}
