// Metro resolves a media file to a numeric asset id.
module.exports = 1;
