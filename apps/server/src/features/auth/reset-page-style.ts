/** The colours and radii are the app's tokens. */
export const RESET_PAGE_STYLE = `
  :root {
    color-scheme: light dark;
    --background: #f7f7f4; --surface: #fff; --outline: #e3e4df; --text: #161b19; --secondary-text: #5c6561;
    --primary: #0b6b57; --on-primary: #fff; --primary-container: #ddf0e9;
    --warning: #8a4b00; --warning-container: #fdefd6; --error: #b3261e;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0e1211; --surface: #191e1c; --outline: #2b322f; --text: #eff2f0; --secondary-text: #9ba5a0;
      --primary: #5fd4b4; --on-primary: #04251d; --primary-container: #143a31;
      --warning: #f5be6b; --warning-container: #3b2b10; --error: #f6a19a;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    padding: 10vh 16px 24px; background: var(--background); color: var(--text);
    font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  main {
    display: grid; gap: 8px; max-width: 400px; margin: auto; padding: 24px;
    border: 1px solid var(--outline); border-radius: 28px; background: var(--surface);
  }
  svg {
    width: 56px; height: 56px; margin-bottom: 12px; padding: 14px; border-radius: 17px;
    background: var(--primary-container); fill: none; stroke: var(--primary);
    stroke-width: 1.9; stroke-linecap: round; stroke-linejoin: round;
  }
  svg.warning { background: var(--warning-container); stroke: var(--warning); }
  h1 { font-size: 1.375rem; line-height: 1.25; letter-spacing: -0.4px; }
  p, label, footer { color: var(--secondary-text); }
  strong { color: var(--text); font-weight: 600; }
  form { display: grid; gap: 6px; margin-top: 12px; }
  label[for], footer { font-size: 0.8125rem; font-weight: 600; }
  #password, button { width: 100%; min-height: 50px; padding: 0 14px; border-radius: 14px; font: inherit; }
  #password { border: 1px solid var(--outline); background: var(--background); color: inherit; }
  #password:focus { border-color: var(--primary); outline: none; }
  #password[aria-invalid='true'] { border-color: var(--error); }
  #hint { font-size: 0.8125rem; }
  [aria-invalid='true'] + #hint { color: var(--error); }
  .checkbox { display: flex; align-items: center; gap: 10px; min-height: 44px; }
  .checkbox input { width: 20px; height: 20px; accent-color: var(--primary); }
  button { margin-top: 6px; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 600; }
  button:active { opacity: 0.85; }
  footer { margin-top: 20px; text-align: center; }
`;
