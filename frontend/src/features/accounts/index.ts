export { BeforeYouPay } from './components/BeforeYouPay';
