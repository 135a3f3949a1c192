.masthead {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
  align-items: center;
  justify-content: space-between;
  min-height: 4.5rem;
  padding: 0.75rem max(1rem, 50% - 27rem);
  border-bottom: 1px solid var(--divider);
  background: var(--ground);
}

@media (width < 48rem) {
  .masthead nav {
    order: 1;
    width: 100%;
  }

  .masthead .row .quiet {
    display: none;
  }
}

main {
  max-width: 56rem;
  margin: auto;
  padding: 1.5rem 1rem 6rem;
}
