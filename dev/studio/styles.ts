import { font, lightTheme, type Theme } from '@/theme/tokens';

export const buildStudioStyles = (theme: Theme): string => `
  .studio {
    flex: 1; min-width: 0; display: flex; gap: 28px; justify-content: safe center; padding: 16px 24px; overflow: auto;
    color-scheme: ${theme.scheme}; accent-color: ${theme.action};
    color: ${theme.text}; background: ${theme.backdrop}; font: 14px/20px ${font.regular}, sans-serif;

    h1, h2, b { margin: 0; font-family: ${font.semibold}, sans-serif; font-weight: normal }
    h1 { font-size: 23px; line-height: 34px; letter-spacing: -0.6px }
    p { margin: 0; font-size: 13px; line-height: 18px; color: ${theme.softText} }
    ol { display: grid; gap: 8px; margin: 0; padding-left: 20px }
    li::marker { font-family: ${font.semibold}; color: ${theme.tones.lilac.text} }
    label, .row { display: flex; align-items: center; justify-content: space-between; gap: 8px }

    button, select {
      min-height: 34px; padding: 0 14px; border: 1px solid ${theme.hairline}; border-radius: 17px;
      color: inherit; background: ${theme.floating}; font: 13px ${font.medium}, sans-serif; cursor: pointer;
      &:hover:enabled { border-color: ${theme.softText} }
      &:disabled { opacity: 0.45; cursor: default }
    }
    select { appearance: base-select; align-items: center }
    [role=switch] {
      appearance: none; width: 38px; height: 22px; margin: 0; padding: 3px; border-radius: 11px;
      background: ${theme.hairline}; cursor: pointer;
      &::before { content: ''; display: block; width: 16px; height: 16px; border-radius: 50%; background: ${theme.softText} }
      &:checked { background: ${theme.action} }
      &:checked::before { translate: 16px; background: ${theme.onAction} }
    }

    aside { flex: none; width: 310px; max-height: 900px; display: flex; flex-direction: column; gap: 10px }
    nav {
      display: flex; padding: 3px; border-radius: 20px; background: ${theme.tones.neutral.fill};
      button { flex: 1 }
      button[aria-pressed=false] { border-color: transparent; background: none }
    }
    .panel { min-height: 0; display: grid; align-content: start; gap: 10px; overflow: auto; scrollbar-width: thin }
    .card {
      display: grid; gap: 10px; padding: 16px; border: 1px solid ${theme.cardEdge}; border-radius: 20px;
      background: ${theme.control}; overflow-wrap: anywhere;
      h2 { font-size: 12px; letter-spacing: 1.3px; text-transform: uppercase; color: ${theme.softText} }
    }
    .warning { color: ${theme.tones.cream.text}; background: ${theme.tones.cream.fill} }
    .reminder { display: grid; gap: 2px; padding: 10px 14px; text-align: left }
    .inbox { width: 100%; height: 100px; border: 0 }

    .phone {
      flex: none; display: flex; flex-direction: column; gap: 10px;
      header { display: flex; align-items: center; gap: 14px; padding: 0 12px }
      h2 { flex: 1; font-size: 16px }
      iframe { flex: 0 1 844px; min-height: 0; width: 390px; border: 6px solid ${lightTheme.action}; border-radius: 42px; box-shadow: ${theme.shadow.card} }
    }
  }
`;
