/** On the web, Metro turns an imported media file into its URL. */
declare module '*.mp4' {
  const url: string;
  export default url;
}

/** On the web, Metro adds an imported style sheet to the page. */
declare module '*.css';
