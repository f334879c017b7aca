// The package ships types for its index only.
declare module 'country-flag-icons/string/1x1/*' {
  const svgMarkup: string;
  export default svgMarkup;
}
