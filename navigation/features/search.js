import SearchScreen from '../../pages/search/SearchScreen';

export default { routes: [{ name: 'Search', component: SearchScreen }] };
