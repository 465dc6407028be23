export const STUDIO_STYLES = `
  :root { color-scheme: light dark }
  .studio { flex: 1; display: flex; gap: 16px; justify-content: safe center; padding: 16px; overflow: auto; font: 13px system-ui, sans-serif; background: light-dark(#e9e5ee, #0d0b11) }
  .studio > * { flex: none }
  .studio .phone { width: 390px; height: min(844px, 100%); border: 0; border-radius: 36px; box-shadow: 0 0 0 5px #2c2835 }
  .studio .inbox { width: 170px; border: 0 }
  .studio aside { width: 190px; display: flex; flex-direction: column; gap: 8px; overflow: auto }
  .studio h2 { margin: 0; font-size: 16px }
  .studio fieldset { display: grid; gap: 5px; min-width: 0; margin: 0; border: 1px solid #8885; border-radius: 10px }
  .studio ol { margin: 0; padding-left: 18px; overflow-wrap: anywhere }
`;
