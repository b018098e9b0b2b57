/** A Mustache template. Triple braces skip escaping, so they hold only base64 and our own markup. */
export const CATALOGUE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{appName}} · {{title}}</title>
  <style>
    {{#fonts}}
    @font-face { font-family: '{{family}}'; src: url(data:font/ttf;base64,{{{base64}}}); }
    {{/fonts}}
    {{{styles}}}
  </style>
</head>
<body>
  <svg class="definitions" aria-hidden="true">
    {{#categories}}
    <symbol id="{{category}}-motif" viewBox="0 0 {{motif.width}} {{motif.height}}" preserveAspectRatio="xMidYMid slice">
      {{#motif.strokes}}
      <path d="{{d}}" stroke-width="{{strokeWidth}}" stroke-opacity="{{opacity}}"/>
      {{/motif.strokes}}
    </symbol>
    <symbol id="{{category}}-icon" viewBox="0 0 24 24">
      {{#iconElements}}<{{tagName}} {{#attributes}}{{name}}="{{value}}" {{/attributes}}/>{{/iconElements}}
    </symbol>
    {{/categories}}
  </svg>

  <section class="page cover"><div class="border"><img alt="{{title}}" src="data:image/png;base64,{{{coverBase64}}}"></div></section>

  {{#pages}}
  <section class="page">
    <header><h2>{{heading}}</h2><span>{{dateRange}}</span></header>
    <div class="{{layout}}">
      {{#entries}}
      <article>
        {{#photo}}<img class="picture" alt="" src="data:image/jpeg;base64,{{{base64}}}">{{/photo}}
        {{#cutout}}
        <div class="picture pedestal"><div class="shaft"></div><div class="surface"></div><img alt="" src="data:image/webp;base64,{{{base64}}}"></div>
        {{/cutout}}
        {{#artwork}}
        <div class="picture artwork" style="background: {{tint}}; color: {{foreground}}">
          <svg class="motif"><use href="#{{category}}-motif"/></svg>
          <div class="enclosure {{enclosure}}"><svg class="icon"><use href="#{{category}}-icon"/></svg></div>
        </div>
        {{/artwork}}
        <p class="caption"><span class="number">{{number}}</span><time>{{date}}</time></p>
        <h3{{#isTitleLong}} class="long"{{/isTitleLong}}><b>{{heading}}</b><i>{{suffix}}</i></h3>
        <p class="facts">{{facts}}</p>
      </article>
      {{/entries}}
    </div>
    <footer><span>{{appName}}</span><span>{{pageNumber}}</span></footer>
  </section>
  {{/pages}}
</body>
</html>`;
