// On a phone an inactive tab or a covered screen is invisible and keeps its layout. In a browser the
// navigators give it `display: none`, so a list would measure 0×0 and lose its scroll position.
import { enableScreens } from 'react-native-screens';

enableScreens();

const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(
  '#root div[style*="display: none"] { display: flex !important; visibility: hidden }',
);
document.adoptedStyleSheets.push(styleSheet);
