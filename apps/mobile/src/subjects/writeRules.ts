// Import here each module that calls `registerWriteRule`. Screens load lazily, but the queue replays at start-up.
import './candidates/moveRule';
