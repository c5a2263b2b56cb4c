export { BroadcastScreen as default } from '../screens/broadcast/broadcast-screen';
