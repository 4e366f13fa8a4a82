const { name, slug, userInterfaceStyle, experiments } = require("../app.json").expo;

// The Expo CLI has no flag for another entry point, so dev/ is a second project root. The shared
// slug makes it open the development build of the root project.
module.exports = { name, slug, userInterfaceStyle, experiments };
