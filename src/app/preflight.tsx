export { PreflightScreen as default } from '../screens/preflight/preflight-screen';
