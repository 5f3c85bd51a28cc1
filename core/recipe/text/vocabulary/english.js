const CHROME = '(color|colour|col|clr) (chrome|chr|chrom)|chrome';

export default {
  label: {
    baseSim:
      '(film|base|base film|) (simulation|sim)|film|base|base film|film (mode|type|base|stock)|sim base|start with|fs|profile',
    wbMode:
      'white (balance|bal) (mode|)|wb (mode|preset|)|balance|(color|colour|wb|) (temperature|temp)|(wb|white balance) (kelvin|type)',
    wbShift:
      '(white balance|wb|) (color|colour|) (shift|offset)|(white balance|wb) (fine tune|fine tuning|adjustment|adjust|adj|tint|bias|correction)|wbs',
    wbShiftR: '(white balance|wb|) (shift|) (red|r)|(red|r) shift|wr',
    wbShiftB: '(white balance|wb|) (shift|) blue|(white balance|wb|) shift b|wb b|b|(blue|b) shift',
    dynamicRange: '(dynamic|dyn|d) (range|rng)|dynamic|dr',
    dRangePriority: '(dynamic range|dyn range|d range|dr) (priority|prio|pri|p)',
    tones: '(tone|tonal) curve|tones|tone|curve|curves',
    highlight:
      '(highlight|highlights|hilight|hilights|hilite|h|hl) (tone|tones|curve|)|tone lights|highs|lights|hi|(bright|light) (tones|areas)|brights|hlt|hlts',
    shadow:
      '(shadow|shadows|s|sh) (tone|tones|curve|)|shading tone|shad|shads|shd|shdw|shdws|sd|lows|darks|dark (tones|areas)',
    color: '(color|colour) (saturation|density|)|colors|colours|saturation|sat|col|clr|c',
    sharpness: 'sharpness|sharp|sharpening|sharping|sharpen|detail|shp|shrp|shrpn|sharps',
    highIsoNR:
      '(high iso|hi iso|iso|) (noise reduction|noise red|noise|nr)|high iso|denoise|denoising|(high iso|iso|) n/r|noise (reduc|reducer|suppression)|n reduction',
    clarity: 'clarity|clar|clrty|cla|cl',
    grain: '(film|) grain (effect|effects|efx|fx|) (roughness|)|roughness|grains|graininess|gr',
    grainSize: '(grain|grain effect|) size',
    colorChromeEffect: `(${CHROME}|cc) (effect|effects|eff|)|(color|colour) effect|cce|ccr|ch|(${CHROME}) red`,
    chromes: '(color|colour) chromes|both (chromes|(color|colour) (chromes|chrome effects|chrome settings))',
    chromeFx: `(${CHROME}|color|colour|cc) (fx|efx|efex)|cfx`,
    colorChromeBlue: `(${CHROME}|cc) (effect|eff|fx|efx|efex|effect fx|) (blue|blu|bl)|(color|colour|) (fx|effect) blue|blue (fx|chrome|effect)|(${CHROME}|cc) blue (effect|fx)|(${CHROME}|cc|) fx b|cc b|cceb|ccrb|ccf b|cfx b|chb|cb`,
    mono: '(monochromatic|monochrome|mono) (color|colour|shift|tone|toning)|monochromatic|toning|(b&w|bw|black and white|black & white) (adj|adjustment|toning)|mc',
    monoWC: '(mono|monochrome|monochromatic|monochromatic color|bw|) (wc|warm cool|warm/cool|w/c)|warmth',
    monoMG:
      '(mono|monochrome|monochromatic|monochromatic color|bw|) (mg|m/g|g/m|magenta green|magenta/green|mag/green|green/magenta)',
    isoAdvice: 'iso (range|sensitivity|advice|setting|limit|)|max iso',
    exposureAdvice: '(exposure|exp|ev) (compensation|comp|bias|advice|)|compensation|ec|push/pull',
    name: '(recipe|preset|) (name|title)|(film simulation|film sim|film|) recipe',
    maker: 'author|creator|maker|credit|credits|(recipe|created|made|) by',
    foreign:
      'whites|blacks|vibrance|dehaze|texture|vignette|luminance|contrast|hue|brightness|brilliance|gamma|fade|black (level|point)',
    other:
      'smooth skin (effect|)|(color|colour) space|long (exposure|exp) (nr|noise reduction|noise red)|(lcd|evf|screen) (color|colour|brightness)|skin (tone|tones)|lens (modulation|) (optimizer|optimiser)|lens|lmo|image (size|quality)|aspect (ratio|)|shutter (speed|)|aperture|metering|photometry|tint|focal length|camera|sensor|flash|(lens|diffusion|mist) filter|notes|note|face detection|af mode|drive (mode|)|hdr',
  },
  sim: {
    provia: 'provia',
    velvia: 'velvia',
    astia: 'astia',
    classicChrome: '(classic|clasic|class|cl|c) (chrome|chrom|chr)',
    realaAce: 'reala (ace|)',
    proNegHi: 'pro (neg|negative|) (hi|high)|(neg|negative) hi|pro neg h',
    proNegStd:
      'pro (neg|negative|) (std|standard)|(neg|negative) (std|standard)|pro neg s|(std|standard) pro (neg|negative)',
    classicNeg: '(classic|clasic|class|cl|c) (neg|negative|nega)|negative classic',
    nostalgicNeg: '(nostalgic|nostalgia|nost) (neg|negative|nega)',
    eterna: 'eterna',
    eternaBleachBypass: '(eterna|) bleach (bypass|)|eterna (bb|bypass)',
    acros: 'acros',
    monochrome: 'monochrome|mono',
    sepia: 'sepia',
  },
  // Names that are everyday words or initials too, so they count only beside a label or a filter.
  simHint: {
    provia: 'standard|std',
    velvia: 'vivid',
    astia: 'soft',
    eterna: 'cinema',
    classicChrome: 'cc',
    classicNeg: 'cn|nc',
    nostalgicNeg: 'nn|nostalgic',
    eternaBleachBypass: 'ebb',
    acros: 'across',
    monochrome: 'b&w|bw|black (and|&) white',
  },
  filter: { Ye: '(yellow|yel|ye|y) (filter|)', R: '(red|r) (filter|)', G: '(green|grn|g) (filter|)' },
  wb: {
    auto: 'awb',
    autoWhite: '(auto|awb|) white priority|(auto|awb) (white|keep white|wp)',
    autoAmbience:
      '(auto|awb|) (ambience|ambiance|ambient) priority|(auto|awb) (ambience|ambiance|ambient|amb)|ambience|ambiance',
    daylight: 'daylight|fine|sunny|sunlight|sunshine|direct sunlight|sun',
    shade: 'shade|cloudy|shady|overcast',
    fluorescent: '(fluorescent|flourescent) (light|)|fluo|fluor|fl',
    fluorescent1: 'daylight fluorescent|fluorescent daylight',
    fluorescent2: 'warm (white|) fluorescent|fluorescent warm (white|)',
    fluorescent3: 'cool (white|) fluorescent|fluorescent cool (white|)',
    incandescent: 'incandescent|tungsten',
    underwater: 'underwater',
    kelvin: 'kelvin|kelvins|k|(color|colour|) (temperature|temp)',
    custom: 'custom|c',
  },
  auto: { auto: 'auto|automatic' },
  strength: { off: 'off|none|no|disabled|false', weak: 'weak|low|w|wk', strong: 'strong|high|s|st|str' },
  size: { small: 'small|sm|s|fine', large: 'large|lg|lrg|l|big|coarse' },
  level: {
    '-2': 'soft|low',
    '-1': '(medium|med|m) (soft|low)',
    0: 'standard|std|normal|medium|mid|default|neutral',
    1: '(medium|med|m) (hard|high)',
    2: 'hard|high',
  },
  numeral: { 0: 'zero', 1: 'one', 2: 'two', 3: 'three', 4: 'four', 5: 'five' },
  unstated: { unstated: 'n/a|na|not applicable|null' },
  // Small words, by the punctuation that they stand for.
  mark: {
    '−': 'minus|negative|down',
    '+': 'plus|positive',
    '&': 'and',
    '/': 'or',
    '~': 'to|up to',
    ' ': 'at|set|is|are|of|on|the|a|with|it|both|each|value|level|setting|settings|mode|effect|fuji|fujifilm|filter|up|from|for|strength|intensity|amount|about|around|approx',
  },
};
