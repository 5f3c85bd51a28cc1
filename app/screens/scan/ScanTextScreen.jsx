import ScanScreen from './ScanScreen';

export default function ScanTextScreen(props) {
  return <ScanScreen {...props} startWay="text" />;
}
