// Package faults holds only tests: of the whole server under concurrency, crashes and outages.
package faults
