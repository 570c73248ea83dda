package realtime

var CheckSessionsOnTick = (*Hub).checkSessionsOnTick
