// Package model holds the GORM models of the tables that several packages share.
package model
