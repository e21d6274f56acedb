import PlayerOverlay from '../../components/playback/PlayerOverlay';
import { PlaybackProvider } from '../../context/PlaybackContext';

export default { Provider: PlaybackProvider, Overlay: PlayerOverlay };
