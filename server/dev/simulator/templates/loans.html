<section>
  <h2>Loans</h2>
  {% for loan, borrower in loan_applications %}
  <form data-method="POST" data-path="/dev/loans/{{ loan.id }}/{decision}" data-reload>
    <label>₦{{ loan.principal_ngn }} for {{ borrower.email }}
      <select name="decision">
        <option value="approve">Approve</option>
        <option value="reject">Reject</option>
      </select>
    </label>
    <label>Reason, if rejected <input name="reason" value="Your account is too new." /></label>
    <button>Decide</button>
    <output></output>
  </form>
  {% else %}
  <p>No application is waiting. Apply in the app, then reload this page.</p>
  {% endfor %}
</section>
