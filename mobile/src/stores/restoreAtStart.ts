// A module runs when it is first used. These must run at the start, to read what the device kept before anything
// writes to it, and to hear of a sign-out.
import './announced';
import './preferences';
import './search';
import './session';
