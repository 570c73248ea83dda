package institution

// WriteWithUniqueJoinCode lets external tests choose the random bytes.
var WriteWithUniqueJoinCode = writeWithUniqueJoinCode
