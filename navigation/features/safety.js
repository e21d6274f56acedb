import SafetyProvider from '../../components/safety/SafetyProvider';

export default { Provider: SafetyProvider };
