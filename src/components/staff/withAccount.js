import useAccount from '../../hooks/useAccount';

/** Gives a screen its `accountId`, and starts it afresh when the staff token changes hands. */
export default function withAccount(StaffScreen) {
  return function WithAccount(props) {
    const { account } = useAccount();
    return account ? <StaffScreen key={account.staffUser?.id} accountId={account.id} {...props} /> : null;
  };
}
