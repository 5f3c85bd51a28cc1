// Plain data, so that the browser tests can open every route. Route `Name` shows `NameScreen` from app/screens.
// No path may start like one of the server's.
export const TABS = [
  { name: 'Library', path: '', title: 'Library', icon: 'images-outline' },
  { name: 'Palettes', path: 'palettes', title: 'Palettes', icon: 'albums-outline' },
  { name: 'Camera', path: 'camera', title: 'Camera', icon: 'camera-outline' },
  { name: 'Plans', path: 'plans', title: 'Plans', icon: 'sunny-outline' },
  { name: 'Account', path: 'you', title: 'Account', icon: 'person-outline' },
];

export const PAGES = [
  // Library
  { name: 'Recipe', path: 'recipe/:id', title: 'Recipe' },
  { name: 'Compare', path: 'compare', title: 'Compare' },
  { name: 'Versions', path: 'versions/:id', title: 'Versions' },
  { name: 'RecentlyDeleted', path: 'recently-deleted', title: 'Recently deleted' },
  { name: 'RecipeEditor', path: 'edit/:id?', title: 'Edit recipe' },
  { name: 'SelfCheck', path: 'self-check', title: 'Self-check' },
  { name: 'Privacy', path: 'privacy', title: 'Privacy' },

  // Camera and palettes
  { name: 'Onboarding', path: 'start', title: 'Get started' },
  { name: 'Pair', path: 'pair', title: 'Pair a camera' },
  { name: 'Send', path: 'send/:id', title: 'Send to slot' },
  { name: 'LoadPalette', path: 'load', title: 'Load all' },
  { name: 'Transfer', path: 'transfer/:id', title: 'Transfer' },
  { name: 'Palette', path: 'palette/:id?', title: 'Palette' },
  { name: 'Backups', path: 'backups', title: 'Backups' },
  { name: 'Demo', path: 'demo', title: 'Demo camera' },
  { name: 'WirelessSetup', path: 'wireless-setup', title: 'Wireless sending' },
  { name: 'Bodies', path: 'supported-cameras', title: 'Supported cameras' },

  // Scan
  { name: 'Scan', path: 'scan', title: 'Scan a recipe' },
  { name: 'ScanText', path: 'scan/text', title: 'Paste text' },
  { name: 'Import', path: 'import', title: 'Import' },
  { name: 'Checklist', path: 'import/checklist', title: 'Checklist' },

  // Recipes in and out
  { name: 'FromJpeg', path: 'from-jpeg', title: 'From JPEG' },
  { name: 'PasteCode', path: 'paste-code', title: 'Paste code' },
  { name: 'OpenLink', path: 'open', title: 'Shared link' },
  { name: 'Share', path: 'share', title: 'Share' },
  { name: 'Archive', path: 'archive', title: 'Export and import' },

  // Accounts and publishing
  { name: 'SignIn', path: 'sign-in', title: 'Sign in' },
  { name: 'Profile', path: 'profile', title: 'Edit profile' },
  { name: 'Password', path: 'password', title: 'Change password' },
  { name: 'CloseAccount', path: 'close-account', title: 'Delete account' },
  { name: 'ReviewQueue', path: 'review-queue', title: 'Curator queue' },
  { name: 'Publish', path: 'publish/:id', title: 'Publish' },
  { name: 'Creator', path: 'by/:id', title: 'Creator' },
  { name: 'Removal', path: 'ask-removal/:id', title: 'Ask for removal' },
  { name: 'Standard', path: 'standard', title: 'Verification standard' },

  // Plans and purchases
  { name: 'Plan', path: 'plan/:id', title: 'Plan' },
  { name: 'PlanEditor', path: 'edit-plan/:id?', title: 'Edit plan' },
  { name: 'Purchases', path: 'purchases', title: 'Purchases' },

  // Remote and RAW
  { name: 'Remote', path: 'remote', title: 'Remote' },
  { name: 'RawPreview', path: 'raw-preview', title: 'RAW preview' },
  { name: 'Bracket', path: 'bracket', title: 'Virtual bracket' },

  // Any other address
  { name: 'NotFound', path: '*', title: 'Not found' },
];
