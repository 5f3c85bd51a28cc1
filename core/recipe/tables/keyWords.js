// Words that mean something only in a key or a column's header. They add to the vocabulary of running text, and are
// written in its notation.

/** Whole keys, most of them ExifTool's tag names and X RAW Studio's elements. */
export const WHOLE_KEYS = {
  baseSim: 'film mode|simulation base|base profile|picture profile',
  dynamicRange: 'development dynamic range|dynamic range setting',
  dRangePriority: 'wide d range|d range priority fixed',
  monoWC: 'black image tone|bw adjustment',
  monoMG: 'monochromatic color rg|(mono|monochrome|bw) tint',
  // The axes of the camera's grid
  wbShiftR: '(white balance|wb) (shift|offset|) x|shift x',
  wbShiftB: '(white balance|wb) (shift|offset|) y|shift y',
  grain: 'ge',
  grainSize: 'gs',
  highIsoNR: 'nois reduction|hi nr',
  highlight: '(tone curve|tone|curve|) high|high tone|ht',
  shadow: '(tone curve|tone|curve|) low|low tone|lo|st',
  color: 'co',
  sharpness: 'sp|sharpen amount',
  name: 'n|label|recipe|preset|display name|look name|slot name|custom name|profile name',
  maker:
    'artist|photographer|publisher|owner|attribution|user|username|user name|submitted by|contributor|designer|who|from',
  ignored: [
    'auto dynamic range|d range priority auto|wb shoot cond|is (mono|monochrome|color|colour|bw)|(color|colour) (or|) (bw|mono)|bw (or|) (color|colour)',
    'no|nr of photos|number|num|row|position|pos|order|sort order|status|type|kind|schema|make|software|directory|source file',
  ].join('|'),
};

/** Parts of a key. */
export const KEY_PARTS = {
  wbMode: 'kelvin|kelvins|k|awb',
  grain: 'graininess',
  mono: 'mono|monochrome|bw|b&w|black (and|&|) white|acros|sw|nb|bn|чб',
  monoWC: 'warm|cool|cool warm|warm (and|to) cool',
  monoMG: 'magenta|green|green magenta|gm|magenta (and|to) green',
  wbShift: 'fine (tune|tuning)|shifts|offsets',
  wbShiftR: 'red cyan',
  wbShiftB: 'blue yellow',
  colorChromeEffect: 'ccfx',
  priority: 'priority|prio',
  filter: 'filter|(color|colour|acros|mono|monochrome|bw) filter',
  lowest: 'min|minimum|lowest|low|floor|base iso',
  highest: 'max|maximum|highest|limit|ceiling|cap',
  // Camera settings that no recipe holds, and facts about a recipe. They are kept in its notes.
  other: [
    'cameras|body|bodies|model|models|sensors|generation|generations|gen|x trans|xtrans|compatible|compatibility|processor|device',
    'hdr|drive|focus|af|portrait enhancer|(digital|) (tele conv|teleconverter)|lens modulation opt|long exposure|skin|smooth|smoothing',
    'inspired|inspiration|emulates|emulation of|based on|film stock|stock|rating|stars|score|slot|bank|collection|era|year|season',
  ].join('|'),
  // What a program keeps for itself.
  ignored: [
    'uuid|guid|uid|index|idx|date|created at|updated|modified|added|published|timestamp|time|version|count|total|hash|locale|language|lang',
    'image|images|img|photo|photos|picture|pictures|thumbnail|thumb|cover|hero|sample|samples|gallery|preview|avatar|icon|emoji|file|filename|path',
    'favorite|favourite|fav|likes|views|votes|downloads|featured|premium|pro|free|public|verified|draft|layout|css|hex|accent|gradient|swatch|palette|theme|background|card',
  ].join('|'),
  // Another spelling of the value beside it, as in "film_simulation_id".
  alias: 'id|key|slug|code|raw|enum|text|display|label',
  filler: [
    'values|option|options|axis|preset|type|selected|params|parameters|config|data|recipe|recipes|fields|attributes|properties|specs|details',
    '(camera|image|picture|photo) (settings|setting|params|parameters|adjustments)|image quality (setting|settings)|iq|jpeg|jpg|exif|maker notes|effects|adjustment|adjustments|adjust|adj|balance',
    'recommended|suggested|typical|default|basic|advanced|main|base|stops|steps|in|percent|enabled|custom|original|roughness|meta|metadata',
  ].join('|'),
};

/** Keys under which a file describes its own format. What they hold is no recipe. */
export const SCHEMA_KEYS = {
  schema:
    '(json|field|recipe|) (schema|template|definitions|descriptions|reference|types|ranges|docs|guide|notes)|legend|ranges|limits|enums|allowed (values|)|valid values|documentation|readme|help|glossary|columns|format',
  defaults: 'defaults|default (settings|values)|common (settings|)|shared (settings|)|global (settings|)|base settings',
};
