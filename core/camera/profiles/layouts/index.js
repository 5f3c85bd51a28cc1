import x100vi from './x100vi.json' with { type: 'json' };
import xT3 from './x-t3.json' with { type: 'json' };
import xT30 from './x-t30.json' with { type: 'json' };
import xT5 from './x-t5.json' with { type: 'json' };
import xT50 from './x-t50.json' with { type: 'json' };

/** Equal size does not mean equal layout. docs/cameras.md names the sources. */
export const BUILT_IN_LAYOUTS = [x100vi, xT3, xT30, xT5, xT50];

export const builtInLayout = (model) => BUILT_IN_LAYOUTS.find((layout) => layout.model === model) ?? null;
