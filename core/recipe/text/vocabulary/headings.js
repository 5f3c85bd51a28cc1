/**
 * Words that count only as the whole of a heading or a key, in every language. They are too common to be looked for
 * inside sentences, as labels are.
 */
export const HEADINGS = {
  notes: [
    '(recipe|my|usage|shooting|additional|extra|other|) (notes|note|comments|comment|remarks|remark|tips|tip)',
    '(short|long|) (description|desc)|memo',
    'メモ|備考|説明|コメント|备注|備註|说明|說明|描述|메모|비고|설명|notiz|notizen|anmerkung|anmerkungen|hinweis|beschreibung|bemerkung',
    'remarque|remarques|commentaire|conseil|nota|notas|descripción|comentario|comentarios|observações|descrição|descrizione',
    'заметки|заметка|примечание|примечания|описание|комментарий|ghi chú|mô tả|lưu ý',
  ].join('|'),
  // Notes too, but only before a colon: alone on a line, one may be a recipe's name.
  topic: [
    'summary|about|story|info|details|(best|good|great|ideal|recommended|suited|use) (for|in|with)|use (case|cases)|usage|when to use',
    '(best|ideal|) (lighting|conditions|condition|weather)|(best|ideal) light|scene|scenes|scenario|mood|vibe|look|ps',
  ].join('|'),
  sourceUrl: [
    '(recipe|source|original|reference|article|web|page|post|blog|) (url|link|links|uri|href)|source|sources|(source|web) page|website|web|site',
    'permalink|reference|ref|original|origin|via|found (at|on)|full recipe|more (at|info)',
    '出典|リンク|参考|来源|來源|链接|連結|网址|網址|출처|링크|quelle|lien|fuente|enlace|fonte|источник|ссылка|nguồn|liên kết',
  ].join('|'),
  tags: [
    'tags|tag|hashtags|keywords|labels|categories|category|genre|genres|style|styles|moods',
    'タグ|标签|標籤|태그|schlagwörter|kategorie|mots clés|catégorie|etiquetas|categoría|теги|категория|thẻ',
  ].join('|'),
  // What pages and apps put around a recipe.
  furniture: [
    '(skip|jump) to (main|the|) (content|recipe|navigation|footer)|menu|main menu|home|search|close|back|next|previous|more|read more|see more',
    'explore|follow|following|followers|share|share this|save|saved|like|likes|reply|replies|add (a|) comment|(log|sign) (in|up)|subscribe',
    'about me|contact|shop|blog|cart|recipes|posts|post|reels|original audio|see translation|advertisement|sponsored|cookie settings',
    'accept (all|) cookies|privacy policy|table of contents|print (recipe|)|copy link|related (posts|)|ingredients|instagram|threads|reddit',
    '(the|my|) (recipe|camera|jpeg|custom|film simulation|) (settings|parameters)|the recipe|setting value|parameter value',
    '(zum|) inhalt springen|aller au contenu|saltar al contenido|コンテンツへスキップ|einstellungen|réglages|ajustes|impostazioni|設定|设置|参数|설정|настройки|cài đặt',
  ].join('|'),
  // Facts that stand among settings and look like one.
  fact: 'rating|stars|score|votes|views|date|year|location|place|version|slot|page|step|frames|photos|price|time|day|edit|update',
};
