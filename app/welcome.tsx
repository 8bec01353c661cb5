export { WelcomeScreen as default } from '@/ui/welcome/WelcomeScreen';
