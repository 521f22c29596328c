import { Console } from '@/features/shell';
import { mount } from '@/platform/mount';

mount(<Console />);
