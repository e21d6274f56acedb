import PlaybackProvider from '../../components/playback/PlaybackProvider';
import PlayerOverlay from '../../components/playback/PlayerOverlay';
import CourseScreen from '../../pages/learn/CourseScreen';
import LearnScreen from '../../pages/learn/LearnScreen';
import LessonScreen from '../../pages/learn/LessonScreen';
import { MODAL_OPTIONS } from '../screenLayout';

export default {
  tab: { name: 'Learn', component: LearnScreen },
  routes: [
    { name: 'Lesson', component: LessonScreen },
    { name: 'Course', component: CourseScreen, options: MODAL_OPTIONS },
  ],
  Provider: PlaybackProvider,
  Overlay: PlayerOverlay,
};
