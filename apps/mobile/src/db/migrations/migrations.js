import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_add_training_tables.sql';
import m0002 from './0002_invalidate_training_checkpoint.sql';
import m0003 from './0003_add_photo_state.sql';
import m0004 from './0004_add_target_change_date.sql';
import m0005 from './0005_add_achievement_checkpoint.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005
    }
  }
  