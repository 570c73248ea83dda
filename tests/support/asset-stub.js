// Metro turns a required asset into a numeric id; jest-expo does so for images and fonts only.
module.exports = 1;
