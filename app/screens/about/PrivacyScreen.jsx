import { Article } from '../../components';

const PRIVACY = {
  'On this device': [
    'Recipes, photos, palettes and plans are stored here first, and work with no account.',
    'Scanning happens here: no picture or text that you scan is uploaded. Attached photos are encoded anew, without their location or serial number.',
    'Camera backups hold the camera’s serial number and Wi-Fi password. The app never syncs them, and exports them only when you ask. The phone’s own system backup, if you use one, may include them.',
  ],
  'On the server': [
    'The app talks to its own server alone, and has no advertising or analytics of its own. Searches of Discover and of places go there.',
    'With an account, the server keeps your e-mail, a hash of your password, your profile, what you publish, and your synced recipes, photos, palettes and plans with their places. Only you can fetch what is synced, but it is not encrypted from whoever runs the server.',
    'An anonymous recipe shows its creator to nobody, curators included. Deleting your account deletes all of this.',
  ],
  'Parts of the phone’s system': [
    'A plan’s map is drawn by Apple or Google, who see the area shown. Text recognition on phones is Google’s ML Kit, which may send Google usage statistics, but no picture or text.',
  ],
  Credits: [
    'Each starter recipe’s photograph is credited under it. Places come from GeoNames (CC BY 4.0), and their time zones from timezone-boundary-builder (© OpenStreetMap contributors, ODbL). The typeface is Inter (OFL) and the icons are Ionicons (MIT).',
    'This app is independent of Fujifilm, whose product and film simulation names are its trademarks.',
  ],
};

export default function PrivacyScreen() {
  return <Article title="Privacy and credits" sections={PRIVACY} />;
}
