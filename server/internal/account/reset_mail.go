package account

import (
	"fmt"

	"wardline/server/internal/api"
	"wardline/server/internal/mail"
	"wardline/server/internal/model"
)

// Each text is a format for the code and its lifetime in minutes.
var resetMailTemplates = map[api.Locale]struct{ subject, text string }{
	api.LocaleEn: {
		subject: "Your Wardline reset code",
		text: "Your code is %s\n\n" +
			"Enter it in Wardline within %d minutes to choose a new password.\n\n" +
			"If you did not ask for it, ignore this message: your password has not changed.\n",
	},
	api.LocaleFr: {
		subject: "Votre code de réinitialisation Wardline",
		text: "Votre code est %s\n\n" +
			"Saisissez-le dans Wardline d’ici %d minutes pour choisir un nouveau mot de passe.\n\n" +
			"Si vous ne l’avez pas demandé, ignorez ce message\u00a0: votre mot de passe reste inchangé.\n",
	},
}

func composeResetMail(user model.User, code string) mail.Message {
	template := resetMailTemplates[user.Locale]
	return mail.Message{To: user.Email, Subject: template.subject, Text: fmt.Sprintf(template.text, code, int(resetCodeLifetime.Minutes()))}
}
