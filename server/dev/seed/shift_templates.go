package seed

var (
	emergencyMorning = shiftTemplate{
		institutionKey: "tilleuls", department: "Emergency", offerType: replacement, profession: nurse,
		startTime: 7 * 60, endTime: 14*60 + 30, hourlyRateCents: 2900,
		notes: "Report to the triage desk, ground floor.",
	}
	emergencyDay = shiftTemplate{
		institutionKey: "tilleuls", department: "Emergency", offerType: overtime, profession: nurse,
		startTime: 8 * 60, endTime: 20 * 60, breakMinutes: 60, hourlyRateCents: 3100,
	}
	intensiveCareNight = shiftTemplate{
		institutionKey: "tilleuls", department: "Intensive care", offerType: replacement, profession: nurse,
		startTime: 21 * 60, endTime: 7 * 60, breakMinutes: 30, hourlyRateCents: 3200,
		notes: "Handover at 20:45, second floor. Bring your badge.",
	}
	paediatricsAfternoon = shiftTemplate{
		institutionKey: "tilleuls", department: "Paediatrics", offerType: oneOff, profession: nurse,
		startTime: 14 * 60, endTime: 21 * 60,
	}
	geriatricsDay = shiftTemplate{
		institutionKey: "tilleuls", department: "Geriatrics", offerType: overtime, profession: assistant,
		startTime: 8 * 60, endTime: 20 * 60, breakMinutes: 60, hourlyRateCents: 2150,
	}
	surgeryMorning = shiftTemplate{
		institutionKey: "tilleuls", department: "Surgery", offerType: replacement, profession: assistant,
		startTime: 6*60 + 30, endTime: 14 * 60, breakMinutes: 20,
	}
	rehabilitationDay = shiftTemplate{
		institutionKey: "tilleuls", department: "Rehabilitation", offerType: oneOff, profession: other,
		startTime: 9 * 60, endTime: 17 * 60, breakMinutes: 60, notes: "Physiotherapist needed for post-operative care.",
	}
	cardiologyMorning = shiftTemplate{
		institutionKey: "belvedere", department: "Cardiology", offerType: overtime, profession: nurse,
		startTime: 7 * 60, endTime: 14*60 + 30, hourlyRateCents: 3050,
	}
	cardiologyAfternoon = shiftTemplate{
		institutionKey: "belvedere", department: "Cardiology", offerType: replacement, profession: nurse,
		startTime: 13 * 60, endTime: 20 * 60, hourlyRateCents: 3050, notes: "Staff parking is behind building B.",
	}
	maternityNight = shiftTemplate{
		institutionKey: "belvedere", department: "Maternity", offerType: replacement, profession: nurse,
		startTime: 21 * 60, endTime: 7 * 60, breakMinutes: 30, hourlyRateCents: 3400,
	}
	nursingHomeAfternoon = shiftTemplate{
		institutionKey: "glycines", department: "Geriatrics", offerType: oneOff, profession: nurse,
		startTime: 14 * 60, endTime: 21 * 60,
	}
	nursingHomeNight = shiftTemplate{
		institutionKey: "glycines", department: "Memory care", offerType: replacement, profession: nurse,
		startTime: 20 * 60, endTime: 6 * 60, hourlyRateCents: 3000,
	}
	nursingHomeMorning = shiftTemplate{
		institutionKey: "glycines", department: "Memory care", offerType: replacement, profession: assistant,
		startTime: 7 * 60, endTime: 14 * 60, hourlyRateCents: 2000,
	}
	suspendedInstitutionDay = shiftTemplate{
		institutionKey: "bellerive", department: "Residential care", offerType: oneOff, profession: assistant,
		startTime: 8 * 60, endTime: 16 * 60,
	}
)
