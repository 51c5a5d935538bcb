/** On the web, Metro turns an imported media file into its URL. */
declare module '*.mp4' {
  const url: string;
  export default url;
}
