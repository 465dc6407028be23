// Mustache escapes every value. Nothing here may use its triple braces, which don't.
import { STYLES } from './styles';

export const PARTS = {
  photo: `<a href="{{full}}"><img src="{{small}}" alt="Photo{{#headline}} of {{.}}{{/headline}}" loading="lazy"></a>`,

  card: `<article class="card">
{{#photos}}{{>photo}}{{/photos}}
<div class="body">
{{#when}}<p class="overline">{{.}}</p>{{/when}}
<h4 dir="auto">{{headline}}</h4>
{{#lines}}<p class="line" dir="auto">{{.}}</p>{{/lines}}
{{#quotes}}<blockquote class="{{tone}}"><b>{{name}}</b><p class="line" dir="auto">{{answer}}</p><small>{{guess}}</small></blockquote>{{/quotes}}
{{#chips.length}}<ul>{{#chips}}<li>{{.}}</li>{{/chips}}</ul>{{/chips.length}}
</div>
</article>
`,
};

export const PAGE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>Fondays, {{exportedOn}}</title>
<style>${STYLES}</style>
</head>
<body>
<header><h1 class="overline">Fondays</h1><p>Exported on {{exportedOn}}</p></header>
<main>
{{#journals}}
<section>
  <div class="card hero">
    {{#cover}}<img src="{{full}}" alt="Cover photo">{{/cover}}
    <div class="body">
      <p class="overline">{{label}}</p>
      <h2 dir="auto">{{title}}</h2>
      {{#counter}}<p class="counter">{{days}} <span>{{unit}}</span></p><p>{{since}}</p>{{/counter}}
      <ul>{{#sections}}<li><a href="#{{anchor}}">{{name}} <span>{{cards.length}}</span></a></li>{{/sections}}</ul>
    </div>
  </div>
  {{#sections}}
  <details id="{{anchor}}"{{^isCollapsed}} open{{/isCollapsed}}>
    <summary><h3 class="overline">{{name}}</h3></summary>
    <div class="cards">{{#cards}}{{>card}}{{/cards}}</div>
  </details>
  {{/sections}}
</section>
{{/journals}}
{{#vault.length}}
<details>
  <summary><h2 class="overline">Vault</h2></summary>
  <div class="vault">{{#vault}}{{>photo}}{{/vault}}</div>
</details>
{{/vault.length}}
</main>
<footer>No photos? Unzip the whole file, then open this page from its folder.<br>To bring it all back into Fondays, choose the ZIP under Settings, Export and restore.</footer>
</body>
</html>
`;
