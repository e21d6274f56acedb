import ReminderSync from '../../components/live/ReminderSync';
import LiveScreen from '../../pages/live/LiveScreen';
import LiveSessionScreen from '../../pages/live/LiveSessionScreen';

export default {
  tab: { name: 'Live', component: LiveScreen },
  routes: [{ name: 'LiveSession', component: LiveSessionScreen }],
  Overlay: ReminderSync,
};
